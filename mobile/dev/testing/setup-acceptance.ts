import { pauseCreatedCentres } from '@sootline/test-support';

// All files share one server. Choose Centre and Transfer would list hundreds of centres by the end.
afterAll(pauseCreatedCentres);
