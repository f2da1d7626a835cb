// The web build of zustand/middleware reads import.meta.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
