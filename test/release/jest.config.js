module.exports = { rootDir: '../..', roots: ['<rootDir>/test/release'], testTimeout: 180_000 };
