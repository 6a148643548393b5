export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export function isErrorWithCode(error) {
  return typeof error === 'object' && error !== null && 'code' in error;
}

/** Each dialog behaves as cancelled until a test gives it a result. */
function cancelDialog() {
  return Promise.reject(
    Object.assign(new Error('Cancelled'), { code: errorCodes.OPERATION_CANCELED }),
  );
}

export const keepLocalCopy = jest.fn();
export const pick = jest.fn(cancelDialog);
export const saveDocuments = jest.fn(cancelDialog);
