export {ApiError, createApi, send, type Api} from './client';
export {startTestServer, type TestServer, type TestServerOptions, type TestUser} from './testServer';
export {emptyLocation, onPostgres} from './testStore';
export {createConsole, WDM} from './console';
export {listen} from './socket';
