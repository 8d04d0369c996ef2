export const USER_ID = 'user-anna';
export const HOME_ACCOUNT_ID = 'account-home';
export const HOME_ADDRESS_ID = 'address-home';
export const ENTRANCE_DOOR_ID = 'door-entrance';
export const PARENTS_ACCOUNT_ID = 'account-parents';
export const PARENTS_ADDRESS_ID = 'address-parents';
export const PARKING_CAMERA_ID = 'camera-parking';
