#!/bin/sh
# Xcode build phase. Xcode sets CONFIGURATION, SRCROOT and MARKETING_VERSION; .xcode.env sets NODE_BINARY.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

cd "$SRCROOT/.."

server_url=$("$NODE_BINARY" --print "require('./app.json').backupServerUrl")
case "$server_url" in
  https://?*) ;;
  *)
    echo "error: backupServerUrl in app.json must start with https:// in a release build, got $server_url" >&2
    exit 1
    ;;
esac

package_version=$("$NODE_BINARY" --print "require('./package.json').version")
if [ "$MARKETING_VERSION" != "$package_version" ]; then
  echo "error: MARKETING_VERSION is $MARKETING_VERSION, but version in package.json is $package_version" >&2
  exit 1
fi
