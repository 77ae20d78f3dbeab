#!/bin/bash
# Xcode build phase: embeds the Hermes bytecode of index.js and its assets in a release build.
set -e

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND="export:embed"

# With a source map, Hermes omits the debug information from the bytecode, as it does on Android.
export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"

# npm nests @expo/cli inside the expo package.
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH

# Debug builds load dev/index.js from Metro.
if [[ "$CONFIGURATION" == "Debug" ]]; then
  export SKIP_BUNDLING=1
fi

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
