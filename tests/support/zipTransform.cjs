/** Turns a bundled .zip into a module that holds the file's path, so that tests read the real bytes. */
module.exports = { process: (source, file) => ({ code: `module.exports = ${JSON.stringify(file)};` }) };
