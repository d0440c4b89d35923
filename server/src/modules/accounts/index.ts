export {changePosition, editDetails, endSignIns, requireUser, resetPassword, setActive, unlock} from './administration';
export {companyIdByCode, hasCompany} from './companies';
export {accountDetails, createUser} from './createUser';
export {activeDrivers, isActiveDriver} from './drivers';
export {listAccountEvents, listOpenDeliveries, listSignIns, listUsers} from './listings';
export {generatePassword, hashPassword} from './secrets';
export {endAllSessions, liveSessions, resumeSession, type Session} from './sessions';
export {changePassword, signIn, signOut, type Call} from './signIn';
export {activeUsersIn, chooseLanguage, readUser, selectActiveUsers} from './users';
