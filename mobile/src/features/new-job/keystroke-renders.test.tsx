import { act, fireEvent, screen } from '@testing-library/react-native';

import * as textFieldModule from '@/components/ui/text-field';
import { createInMemoryApi } from '@/dev/in-memory-api';
import { fillSerials } from '@/dev/testing/new-job-actions';
import { renderApp } from '@/dev/testing/render-app';

const renderSpy = jest.spyOn(textFieldModule, 'TextField');

it.each(['Registration', 'Make', 'Odometer', 'Filter 2 serial', 'Notes (optional)'])(
  'renders only the %s field on a keystroke',
  async (label) => {
    const api = createInMemoryApi();
    await renderApp({ api, credentials: api.addUser(), url: '/jobs/new' });
    await fillSerials(['AB-1001', 'AB-1002']);
    await screen.findByText('Draft saved');
    renderSpy.mockClear();

    await act(async () => fireEvent.changeText(screen.getByLabelText(label), '1234'));

    expect(new Set(renderSpy.mock.calls.map(([props]) => props.label))).toEqual(new Set([label]));
  },
);
