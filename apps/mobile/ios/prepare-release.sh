#!/bin/sh
# Xcode build phase: validates the server's address and turns off cleartext traffic to local hosts.
set -eu

if [ "$CONFIGURATION" != Release ]; then
  exit 0
fi

if ! echo "${HOLT_SERVER_URL:-}" | grep -Eq '^https://[^/]+$'; then
  echo "error: HOLT_SERVER_URL is '${HOLT_SERVER_URL:-}'; expected https://<host>" >&2
  exit 1
fi

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$info_plist"
