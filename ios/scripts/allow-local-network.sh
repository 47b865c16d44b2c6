#!/bin/sh
# Xcode build phase: lets debug builds reach Metro and the API over HTTP on the local network.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'Debug builds load code and data from your computer.' "$plist_path"
fi
