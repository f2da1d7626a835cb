const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');
const { expect } = require('@playwright/test');
const { simpleParser } = require('mailparser');

const { serverDirectory } = require('../../dev/scripts/environment');
const { pythonPath } = require('../../dev/scripts/python');
const { MAIL_DIRECTORY, testEnvironment } = require('./environment');

const MAIL_TERMINATOR = `\n${'-'.repeat(79)}\n`;

/** Runs a Django management command against the test database and returns its standard output. */
async function runManagementCommand(...commandArguments) {
  const options = { cwd: serverDirectory, env: testEnvironment, maxBuffer: Infinity };
  const { stdout } = await promisify(execFile)(pythonPath, ['manage.py', ...commandArguments], options);
  return stdout.trim();
}

/** Runs `pythonCode` in Django's shell, where every model is imported, and returns what it prints. */
function runServerCode(pythonCode) {
  return runManagementCommand('shell', '--verbosity', '0', '--command', pythonCode);
}

async function resetServer() {
  await runManagementCommand('seed_demo', '--reset');
  await fs.rm(MAIL_DIRECTORY, { recursive: true, force: true });
  await fs.mkdir(MAIL_DIRECTORY, { recursive: true });
}

async function readMailFile(fileName) {
  const filePath = path.join(MAIL_DIRECTORY, fileName);
  const content = await fs.readFile(filePath, 'utf8');
  const { mtimeMs } = await fs.stat(filePath);
  return { mtimeMs, sources: content.split(MAIL_TERMINATOR).slice(0, -1) };
}

/**
 * Returns the parsed mails that the server sent during this test, oldest first. Django's file names have a resolution
 * of one second, so they do not give the order, and two mails can share a file.
 */
async function readMails() {
  const files = await Promise.all((await fs.readdir(MAIL_DIRECTORY)).map(readMailFile));
  const sources = files.sort((first, second) => first.mtimeMs - second.mtimeMs).flatMap((file) => file.sources);
  return Promise.all(sources.map((source) => simpleParser(source)));
}

async function waitUntilMailMatches(isMatch) {
  const findMail = async () => (await readMails()).find(isMatch);
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

function waitForMail(subject) {
  return waitUntilMailMatches((mail) => mail.subject === subject);
}

function waitForMailTo(email) {
  return waitUntilMailMatches((mail) => mail.to?.text === email);
}

module.exports = { readMails, resetServer, runManagementCommand, runServerCode, waitForMail, waitForMailTo };
