#!/bin/sh
# Runs the integration tests and every process that they start in a new network namespace. Its only
# interface is loopback, so Home Assistant's discovery and update checks reach no other host.
exec unshare --user --map-root-user --net sh -c \
  'ip link set lo up && exec jest --config tests/integration/jest.config.js "$@"' sh "$@"
