import { resetApi } from './api';

beforeEach(resetApi);
