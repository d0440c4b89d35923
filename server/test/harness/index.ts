export {createApi, send, type Api} from './client';
export {startTestServer, type TestServer, type TestServerOptions, type TestUser} from './testServer';
export {emptyLocation, onPostgres} from './testStore';
export {createConsole} from './console';
export {listen} from './socket';
