// AndroidManifest.xml and Info.plist register these links; `npm run check:native` compares them.
export const SHELF_URL = 'littleshelf://shelf';
export const SIGN_IN_REDIRECT_URL = 'littleshelf://auth';
