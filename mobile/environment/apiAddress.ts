import Constants from 'expo-constants';

/** Set for each build by `API_URL`, which app.config.ts checks. */
export const API_ADDRESS: string = Constants.expoConfig?.extra?.apiAddress;
