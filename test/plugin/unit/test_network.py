import pytest
from ifaddr import IP, Adapter

from dollyhand.link.network import is_origin_allowed, rank_addresses


def test_real_addresses_come_before_virtual_adapters():
    adapters = {
        "lo": "127.0.0.1",
        "docker0": "172.17.0.1",
        "Hyper-V Virtual Ethernet Adapter": "172.20.0.1",
        "eth1": "169.254.3.4",
        "wlan0": "192.168.1.5",
        "awdl0": ("fe80::1", 0, 3),
    }

    ranked = rank_addresses(Adapter(name, name, [IP(ip, 24, name)]) for name, ip in adapters.items())

    assert ranked == ["192.168.1.5", "169.254.3.4", "172.17.0.1", "172.20.0.1"]


@pytest.mark.parametrize(
    ("origin", "host", "is_allowed"),
    [
        (None, "studio:8765", True),
        ("http://studio:8765", "studio:8765", True),
        ("http://fd00::2:8765", "[fd00::2]:8765", True),
        ("http://localhost:8081", "127.0.0.1:8765", True),
        ("http://studio:3000", "studio:8765", False),
        ("http://localhost.example.test", "127.0.0.1:8765", False),
        ("null", "127.0.0.1:8765", False),
    ],
)
def test_origin(origin, host, is_allowed):
    assert is_origin_allowed(origin, host) == is_allowed
