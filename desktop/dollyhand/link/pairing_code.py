"""The pairing link and its QR code."""

from urllib.parse import quote, urlencode

import segno

QUIET_ZONE_MODULES = 4


def build_pairing_url(addresses: list[str], port: int, key: str, desktop_id: str, desktop_name: str) -> str:
    query = {"host": addresses, "port": port, "key": key, "id": desktop_id, "name": desktop_name}
    return f"dollyhand://pair?{urlencode(query, doseq=True, quote_via=quote)}"


def build_qr_matrix(text: str) -> list[list[int]]:
    """Return the rows from the top, with 1 for a dark module."""
    code = segno.make_qr(text, error="l")
    return [list(row) for row in code.matrix_iter(border=QUIET_ZONE_MODULES)]
