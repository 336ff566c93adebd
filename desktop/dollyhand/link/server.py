"""The WebSocket server: it admits one phone at a time and relays between it and the 3D package."""

import asyncio
import json
import logging
import socket
from contextlib import closing, suppress
from http import HTTPStatus
from multiprocessing.connection import Connection
from pathlib import Path

from websockets.asyncio.server import ServerConnection, serve
from websockets.exceptions import ConnectionClosed
from websockets.http11 import Request, Response

from .handshake import HANDSHAKE_TIMEOUT_SECONDS, Authenticator, Phone, RefusedError
from .journal import TakeJournals
from .jpeg import JpegEncoder
from .messages import Message
from .network import create_listener, is_origin_allowed, list_reachable_addresses
from .pairing_code import build_pairing_url, build_qr_matrix
from .pairing_store import PairingStore, PairingStoreError
from .phone_connection import PhoneConnection
from .pipe import PackagePipe
from .settings import HelperSettings
from .validation import MessageValidator

SCHEMA_PATH = Path(__file__).with_name("app-messages.schema.json")
"""Generated from the app's zod schemas when the zip is built."""
MAX_FPS = 60
MAX_WAITING_SOCKETS = 8
MAX_READ_BYTES = 1024 * 1024
"""A message up to this size gets an error and the link stays up; a larger one closes the socket."""
ADDRESS_CHECK_INTERVAL_SECONDS = 3


def run_server(settings: HelperSettings, connection: Connection) -> None:
    """Serve until the 3D package closes `connection`."""
    # websockets logs a traceback for every socket that closes before its HTTP request.
    logging.getLogger("websockets.server").addFilter(lambda record: record.msg != "opening handshake failed")
    try:
        server = LinkServer(settings, connection)
    except PairingStoreError as error:
        connection.send({"type": "failed", "text": str(error)})
    except OSError as error:
        connection.send(
            {"type": "failed", "text": f"Cannot listen on {settings.address or 'the network'}: {error}"}
        )
    else:
        asyncio.run(server.run())


class LinkServer:
    def __init__(self, settings: HelperSettings, connection: Connection) -> None:
        self._settings = settings
        self._pipe = PackagePipe(connection)
        self._validator = MessageValidator(json.loads(SCHEMA_PATH.read_bytes()))
        self._authenticator = Authenticator(
            PairingStore(Path(settings.pairings_path)),
            self._validator,
            get_connected_phone_id=lambda: self._connection.phone.id if self._connection else None,
            on_change=self._publish_status,
        )
        self._listener = create_listener(settings.address, settings.port)
        self._port: int = self._listener.getsockname()[1]
        self._addresses = list_reachable_addresses(settings.address)
        self._encoder = JpegEncoder(Path(settings.work_directory))
        self._connection: PhoneConnection | None = None
        self._waiting_count = 0

    async def run(self) -> None:
        server = await serve(
            self._handle_socket,
            sock=self._listener,
            process_request=_refuse_foreign_origin,
            compression=None,
            max_size=MAX_READ_BYTES,
            ping_interval=None,
            open_timeout=HANDSHAKE_TIMEOUT_SECONDS,
            close_timeout=1,
            server_header=None,
        )
        self._pipe.send_log(f"Listening on {', '.join(self._addresses)}, port {self._port}")
        self._publish_status()
        address_watcher = asyncio.create_task(self._watch_addresses())
        with closing(self._encoder), closing(server):
            async for command in self._pipe.receive_commands():
                self._execute_command(command)
        address_watcher.cancel()

    def _execute_command(self, command: Message) -> None:
        connection = self._connection
        if command["type"] == "approve":
            self._authenticator.answer_approval(command["code"], command["allowed"])
        elif connection is None or command.get("connectionId", connection.id) != connection.id:
            return
        elif command["type"] == "send":
            connection.send_message(command["message"])
        elif command["type"] == "frame":
            header = command["message"]
            jpeg = self._encoder.encode_frame(
                header["seq"], header["width"], header["height"], command["quality"]
            )
            connection.send_frame(header, jpeg)
        elif command["type"] == "alive":
            connection.forward_deferred_pose()
        elif command["type"] == "revoke" and command["phoneId"] == connection.phone.id:
            connection.disconnect("its pairing was revoked")

    async def _handle_socket(self, websocket: ServerConnection) -> None:
        # asyncio leaves Nagle's algorithm on for sockets from `socket.create_server`, whose protocol is 0.
        websocket.transport.get_extra_info("socket").setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        with suppress(ConnectionClosed):
            try:
                phone = await self._admit_phone(websocket)
            except RefusedError as error:
                self._pipe.send_log(f"Refused a phone: {error.reason}")
                await websocket.send(json.dumps({"type": "refused", "reason": error.reason}))
            else:
                await self._serve_phone(websocket, phone)

    async def _admit_phone(self, websocket: ServerConnection) -> Phone:
        if self._waiting_count >= MAX_WAITING_SOCKETS:
            raise RefusedError("busy")
        self._waiting_count += 1
        try:
            return await self._authenticator.authenticate_phone(websocket)
        finally:
            self._waiting_count -= 1

    async def _serve_phone(self, websocket: ServerConnection, phone: Phone) -> None:
        if self._connection is not None:
            self._connection.disconnect("it connected again")
        journals = TakeJournals(Path(self._settings.journal_directory), self._pipe.send_log)
        connection = self._connection = PhoneConnection(
            websocket, phone, self._pipe, self._validator, journals
        )
        welcome = {
            "type": "welcome",
            "software": self._settings.software,
            "maxCaptureFps": MAX_FPS,
            "maxStreamFps": MAX_FPS,
        }
        connection.send_message({**welcome, "key": phone.issued_key} if phone.issued_key else welcome)
        self._pipe.send_log(f"{phone.name} connected")
        self._publish_status()
        try:
            await connection.run()
        finally:
            if self._connection is connection:
                self._connection = None
                self._publish_status()

    async def _watch_addresses(self) -> None:
        while True:
            await asyncio.sleep(ADDRESS_CHECK_INTERVAL_SECONDS)
            addresses = list_reachable_addresses(self._settings.address)
            if addresses != self._addresses:
                self._addresses = addresses
                self._publish_status()

    def _publish_status(self) -> None:
        authenticator = self._authenticator
        approval = authenticator.approval
        url = build_pairing_url(
            self._addresses,
            self._port,
            authenticator.code_key,
            authenticator.desktop_id,
            authenticator.desktop_name,
        )
        status = {
            "pairing_url": url,
            "qr_matrix": build_qr_matrix(url),
            "addresses": self._addresses,
            "port": self._port,
            "phone_name": self._connection.phone.name if self._connection else None,
            "approval": {"phoneName": approval.phone_name, "code": approval.code} if approval else None,
        }
        self._pipe.send_event({"type": "status", "status": status})


def _refuse_foreign_origin(websocket: ServerConnection, request: Request) -> Response | None:
    if is_origin_allowed(request.headers.get("Origin"), request.headers.get("Host")):
        return None
    return websocket.respond(HTTPStatus.FORBIDDEN, "Web pages may not connect.\n")
