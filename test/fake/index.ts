export { FAKE_PASSWORD, FakeServer } from './FakeServer';
export { makeFakeServices, signInOn } from './fakeServices';
export { MemoryDatabase } from './MemoryDatabase';
