#!/bin/bash
# Xcode build phase: allows cleartext HTTP to Metro and the development API in debug builds only.
set -e

if [[ "$CONFIGURATION" == "Debug" ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
