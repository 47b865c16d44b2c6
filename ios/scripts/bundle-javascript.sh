#!/bin/sh
# Xcode build phase: embeds the release entry point. Debug builds load dev/index from Metro.
set -e

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$PROJECT_ROOT/node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed

if [ "$CONFIGURATION" = Debug ]; then
  export SKIP_BUNDLING=1
elif [ "${EXPO_PUBLIC_API_URL#https://}" = "$EXPO_PUBLIC_API_URL" ]; then
  echo "error: EXPO_PUBLIC_API_URL must be an https:// URL, got '$EXPO_PUBLIC_API_URL'." >&2
  exit 1
fi

"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" \
  "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
