// Each export maps every caller of the access test to the status and code that it must get.

/** Signed-in practitioners who may see nothing of the private practice. */
export const outsiderNames = ['otherBusiness', 'colleague', 'managerOfMain', 'managerElsewhere'];

/** The callers who may change the private practice: Maya, and her business's platform key. */
export const ownerNames = ['owner', 'platform'];

export const callerNames = [
  ...ownerNames,
  ...outsiderNames,
  'anonymous',
  'deactivated',
  'otherPlatform',
];

const assignStatus = (names, status) => Object.fromEntries(names.map((name) => [name, status]));

export const expectForAll = (status) => assignStatus(callerNames, status);

const expectForOutsiders = (status) => ({
  ...expectForAll('401 notSignedIn'),
  ...assignStatus(outsiderNames, status),
  deactivated: '401 accountUnknown',
  owner: '200',
});

export const expectForOtherPlatform = (status) => ({
  ...expectForAll('401 platformKeyInvalid'),
  platform: '200',
  otherPlatform: status,
});

export const ownDataOnly = expectForOutsiders('200');
export const notFound = expectForOutsiders('404 notFound');
export const forbidden = {
  ...expectForOutsiders('403 notPermitted'),
  otherBusiness: '404 notFound',
};
export const idTaken = { ...expectForOutsiders('409 idTaken'), owner: '409 idTaken' };
export const platformOnly = expectForOtherPlatform('404 notFound');
