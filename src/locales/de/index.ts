export { account } from './account';
export { auth } from './auth';
export { common } from './common';
export { credits } from './credits';
export { errors } from './errors';
export { forms } from './forms';
export { vehicleNames } from './vehicle-names';
