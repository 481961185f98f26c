#!/bin/sh
# An Xcode build phase. Checks the app's settings file, and allows cleartext traffic in Debug only.
set -eu
cd "$SRCROOT"

settings_file="config/$(echo "$CONFIGURATION" | tr '[:upper:]' '[:lower:]').env"

if [ ! -f "../$settings_file" ]; then
  echo "error: $settings_file is missing, so react-native-config would compile in the server's .env" >&2
  exit 1
fi

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif ! grep -q '^API_URL=https://' "../$settings_file"; then
  echo "error: API_URL in $settings_file must start with https://" >&2
  exit 1
elif ! grep -Eq "^API_URL=https://$SHARED_LINK_HOST([:/]|\$)" "../$settings_file"; then
  echo "error: SHARED_LINK_HOST in ios/Woolgather.xcconfig must be the host of API_URL" >&2
  exit 1
fi
