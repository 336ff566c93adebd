"""The listening socket, this computer's addresses, and which web origins may connect."""

import errno
import ipaddress
import re
import socket
from collections.abc import Iterable
from urllib.parse import urlsplit

import ifaddr

PORT_ATTEMPTS = 20
MAX_PORT = 65535
WILDCARD_ADDRESSES = {"", "0.0.0.0", "::"}
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
VIRTUAL_ADAPTER_PATTERN = re.compile(
    r"^(br-|bridge|docker|lxc|tap|tun|utun|veth|virbr|vmnet|wg|zt)|hyper-v|tailscale|virtual|vbox|vpn|wsl|zerotier",
    re.IGNORECASE,
)


def create_listener(address: str, first_port: int) -> socket.socket:
    """Listen on `first_port`, or on the next free port after it."""
    is_dual_stack = not address and socket.has_dualstack_ipv6()
    family = socket.AF_INET6 if is_dual_stack or ":" in address else socket.AF_INET
    ports = range(first_port, min(first_port + PORT_ATTEMPTS, MAX_PORT + 1))
    for port in ports:
        try:
            return socket.create_server((address, port), family=family, dualstack_ipv6=is_dual_stack)
        except OSError as error:
            # Windows reports a reserved port as EACCES.
            if error.errno not in (errno.EADDRINUSE, errno.EACCES):
                raise
    raise OSError(f"ports {ports[0]} to {ports[-1]} are all taken")


def rank_addresses(adapters: Iterable[ifaddr.Adapter]) -> list[str]:
    """List the addresses that a phone might reach, likeliest first."""
    ranks: dict[str, tuple[bool, ...]] = {}
    for adapter in adapters:
        is_virtual = bool(VIRTUAL_ADAPTER_PATTERN.search(adapter.nice_name))
        addresses = [
            ipaddress.ip_address(ip.ip if isinstance(ip.ip, str) else ip.ip[0]) for ip in adapter.ips
        ]
        ipv4_addresses = [address for address in addresses if address.version == 4]
        # A link-local IPv6 address is of no use without the phone's own interface name.
        routable_addresses = [address for address in addresses if not address.is_link_local]
        for address in ipv4_addresses or routable_addresses:
            if not address.is_loopback:
                ranks[str(address)] = (is_virtual, address.is_link_local, not address.is_private)
    return sorted(ranks, key=ranks.__getitem__)


def list_reachable_addresses(listen_address: str) -> list[str]:
    if listen_address not in WILDCARD_ADDRESSES:
        return [listen_address]
    return rank_addresses(ifaddr.get_adapters()) or ["127.0.0.1"]


def is_origin_allowed(origin: str | None, host: str | None) -> bool:
    """Accept clients without an Origin, React Native (which repeats the host), and pages on localhost."""
    if origin is None:
        return True
    try:
        page, target = urlsplit(origin), urlsplit(f"//{host}")
        is_same_host = page.scheme == "http" and (page.hostname, page.port) == (target.hostname, target.port)
    except ValueError:
        # React Native on iOS leaves the brackets off an IPv6 address.
        return origin == f"http://{host}".replace("[", "").replace("]", "")
    return is_same_host or page.hostname in LOOPBACK_HOSTS
