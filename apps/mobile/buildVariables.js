/** Names of the environment variables that Babel inlines into a bundle. */
module.exports = ['HOLT_SERVER_URL', 'SERVER_PORT'];
