#!/bin/sh
# Stops a release build that would refuse its own server's address at launch.
[ "$CONFIGURATION" = Release ] || exit 0
cd "$(dirname "$0")/.." || exit 1
if ! grep -Eiqs "^(export +)?API_URL *= *[\"']?https://" "${ENVFILE:-.env}"; then
  echo "error: A release build talks only to an HTTPS server. Set API_URL in app/.env." >&2
  exit 1
fi
