// Importing this module first gives every hash the cost of the test members' own. It is for files
// that hash many passwords without testing the hashes.
jest.mock('node:crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...crypto,
    scrypt: (password, salt, keyLength, _options, callback) => {
      const { LOW_SCRYPT_COST } = jest.requireActual('./testServer');
      crypto.scrypt(password, salt, keyLength, { cost: LOW_SCRYPT_COST }, callback);
    },
  };
});
