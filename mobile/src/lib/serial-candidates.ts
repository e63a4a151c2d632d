import { normalizeInput, parseSerial } from '@sootline/api-client';

const MAX_CANDIDATE_COUNT = 5;
/** A shorter value without a label is more often a year, a size or a standard's name. */
const TYPICAL_SERIAL_LENGTH = 6;

const LABEL_SCORES = { serial: 2, other: -2 };
type Label = keyof typeof LABEL_SCORES;

const SERIAL_LABEL = /S ?\/ ?NO?|S\.? ?NO?|S[LR]\.? ?NO|SER(?:IAL)?(?:\.? ?(?:NO|NR|NUMBER))?/;
const OTHER_LABEL = /P ?\/ ?NO?|PN|(?:PART|MODEL|BATCH|LOT)(?: ?(?:NO|NUMBER))?|DATE|MFG/;
// A label that a hyphen joins to more text, as in SN-4821, is a part of the value.
const TOKEN = new RegExp(
  `(?:(${SERIAL_LABEL.source})|(${OTHER_LABEL.source}))(?!-?[A-Z\\d])|[A-Z\\d]+(?: ?- ?[A-Z\\d]+)*`,
  'g',
);

const ISO_15434_HEADER = '[)>';
const FIELD_SEPARATORS = /[\u001d\u001e\u0004]/;
/** GS1: an optional product number (01), then the serial (21). Printed text has the brackets. */
const GS1_SERIAL = /^\u001d?01\d{14}21([A-Z\d-]+)|\(21\) ?([A-Z\d-]+)/;

/** Rewrite a structured barcode as labelled text. Return any other `line` unchanged. */
function expandStructuredBarcode(line: string): string {
  if (line.startsWith(ISO_15434_HEADER)) {
    return line
      .split(FIELD_SEPARATORS)
      .map((field) => field.replace(/^S/, 'S/N ').replace(/^\d*P/, 'P/N '))
      .join('\n');
  }
  const gs1Match = GS1_SERIAL.exec(line);
  return gs1Match ? `S/N ${gs1Match[1] ?? gs1Match[2]}` : line;
}

/**
 * Return the values in `lines` that can be a serial, the most likely first. A label applies to the
 * next value, also on a later line. Equally likely values keep the order of `lines`.
 */
export function rankSerialCandidates(lines: string[]): string[] {
  const text = lines
    .map((line) => expandStructuredBarcode(normalizeInput(line).toUpperCase()))
    .join('\n');
  const labelsBySerial = new Map<string, Label | undefined>();
  let pendingLabel: Label | undefined;

  for (const [token, serialLabel, otherLabel] of text.matchAll(TOKEN)) {
    if (serialLabel || otherLabel) {
      pendingLabel = serialLabel ? 'serial' : 'other';
    } else if (/\d/.test(token)) {
      const result = parseSerial(token.replaceAll(' ', ''));
      if (result.ok) {
        labelsBySerial.set(result.value, labelsBySerial.get(result.value) ?? pendingLabel);
      }
      pendingLabel = undefined;
    }
  }

  function getScore(serial: string): number {
    const label = labelsBySerial.get(serial);
    return (label ? LABEL_SCORES[label] : 0) + (serial.length >= TYPICAL_SERIAL_LENGTH ? 1 : 0);
  }

  return [...labelsBySerial.keys()]
    .sort((first, second) => getScore(second) - getScore(first))
    .slice(0, MAX_CANDIDATE_COUNT);
}
