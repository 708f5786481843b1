/** Names of the environment variables that Babel inlines into the two entry files. */
module.exports = ['HOLT_SERVER_URL', 'SERVER_PORT'];
