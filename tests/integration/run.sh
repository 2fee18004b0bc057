#!/bin/sh
# Runs the integration tests and every process that they start in a new network namespace. Its only
# interface is loopback, so Home Assistant's discovery and update checks reach no other host.
# Home Assistant's HTTP client joins the mDNS group, which fails without a multicast route.
exec unshare --user --map-root-user --net sh -ec '
  ip link set lo up
  ip route add 224.0.0.0/4 dev lo
  exec jest --config tests/integration/jest.config.js "$@"' sh "$@"
