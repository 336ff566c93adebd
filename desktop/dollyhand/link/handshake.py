"""Decides who may connect: by a proof of a key, or by the artist's approval."""

import asyncio
import hmac
import json
import secrets
import socket
import time
from collections.abc import Callable
from dataclasses import dataclass

from websockets.asyncio.server import ServerConnection

from .messages import PROTOCOL_VERSION, InvalidMessageError, Message
from .pairing_store import PairedPhone, PairingStore
from .validation import MessageValidator, parse_message

HANDSHAKE_TIMEOUT_SECONDS = 5
APPROVAL_TIMEOUT_SECONDS = 60
KEY_BYTES = 16


class RefusedError(Exception):
    def __init__(self, reason: str) -> None:
        super().__init__(reason)
        self.reason = reason


@dataclass(frozen=True)
class Phone:
    id: str
    name: str
    issued_key: str | None = None
    """Set after an approval, when the phone has yet to learn its key."""


@dataclass(frozen=True)
class ApprovalRequest:
    phone_name: str
    code: str
    answer: "asyncio.Future[bool]"


class Authenticator:
    def __init__(
        self,
        store: PairingStore,
        validator: MessageValidator,
        get_connected_phone_id: Callable[[], str | None],
        on_change: Callable[[], None],
    ) -> None:
        self.desktop_id = store.read_pairings().desktop_id
        self.desktop_name = socket.gethostname().split(".")[0][:40] or "Blender"
        self.code_key = secrets.token_hex(KEY_BYTES)
        self.approval: ApprovalRequest | None = None
        self._store = store
        self._validator = validator
        self._get_connected_phone_id = get_connected_phone_id
        self._on_change = on_change

    async def authenticate_phone(self, websocket: ServerConnection) -> Phone:
        """Run the handshake up to, but not including, `welcome`. Raises RefusedError."""
        nonce = secrets.token_hex(KEY_BYTES)
        try:
            phone, proof = await asyncio.wait_for(
                self._challenge_phone(websocket, nonce), HANDSHAKE_TIMEOUT_SECONDS
            )
        except asyncio.TimeoutError:
            raise RefusedError("expired") from None
        except InvalidMessageError:
            raise RefusedError("unpaired") from None

        if proof is None:
            self._refuse_if_busy(phone)
            await self._wait_for_approval(websocket, phone)
            self._refuse_if_busy(phone)
            key = secrets.token_hex(KEY_BYTES)
            self._store.add_phone(phone.id, PairedPhone(phone.name, key, time.time()))
            return Phone(phone.id, phone.name, key)

        paired = self._store.read_pairings().phones.get(phone.id)
        is_paired = paired is not None and _is_proof_valid(proof, paired.key, nonce)
        if not is_paired and not _is_proof_valid(proof, self.code_key, nonce):
            raise RefusedError("unpaired")
        self._refuse_if_busy(phone)
        if not is_paired:
            self._store.add_phone(phone.id, PairedPhone(phone.name, self.code_key, time.time()))
            self.code_key = secrets.token_hex(KEY_BYTES)
        return phone

    def answer_approval(self, code: str, is_allowed: bool) -> None:
        if self.approval and self.approval.code == code and not self.approval.answer.done():
            self.approval.answer.set_result(is_allowed)

    async def _challenge_phone(self, websocket: ServerConnection, nonce: str) -> tuple[Phone, str | None]:
        hello = await _receive_message(websocket, "hello")
        # The version comes before the schema, which another major version need not match.
        if hello.get("protocolVersion") != PROTOCOL_VERSION:
            raise RefusedError("version")
        self._validator.validate_message(hello)
        challenge = {
            "type": "challenge",
            "protocolVersion": PROTOCOL_VERSION,
            "desktopId": self.desktop_id,
            "desktopName": self.desktop_name,
            "nonce": nonce,
        }
        await websocket.send(json.dumps(challenge))
        auth = await _receive_message(websocket, "auth")
        self._validator.validate_message(auth)
        printable_name = "".join(filter(str.isprintable, hello["phoneName"]))
        return Phone(hello["phoneId"], printable_name or "Phone"), auth.get("proof")

    async def _wait_for_approval(self, websocket: ServerConnection, phone: Phone) -> None:
        if self.approval is not None:
            raise RefusedError("busy")
        answer: asyncio.Future[bool] = asyncio.get_running_loop().create_future()
        request = self.approval = ApprovalRequest(phone.name, f"{secrets.randbelow(10_000):04}", answer)
        self._on_change()
        closed = asyncio.ensure_future(websocket.wait_closed())
        closed.add_done_callback(lambda _: self.answer_approval(request.code, False))
        try:
            await websocket.send(json.dumps({"type": "pending", "code": request.code}))
            if not await asyncio.wait_for(answer, APPROVAL_TIMEOUT_SECONDS):
                raise RefusedError("denied")
        except asyncio.TimeoutError:
            raise RefusedError("expired") from None
        finally:
            closed.cancel()
            self.approval = None
            self._on_change()

    def _refuse_if_busy(self, phone: Phone) -> None:
        if self._get_connected_phone_id() not in (None, phone.id):
            raise RefusedError("busy")


async def _receive_message(websocket: ServerConnection, expected_type: str) -> Message:
    message = parse_message(await websocket.recv())
    if message["type"] != expected_type:
        raise RefusedError("unpaired")
    return message


def _is_proof_valid(proof: str, key: str, nonce: str) -> bool:
    expected = hmac.new(bytes.fromhex(key), nonce.encode(), "sha256").hexdigest()
    return proof.isascii() and hmac.compare_digest(proof.lower(), expected)
