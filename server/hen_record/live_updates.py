"""The Socket.IO event `recordsChanged`, a hint that a phone should run a sync cycle."""

import json
from collections.abc import Iterator
from uuid import UUID

import psycopg
from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio import PubSubManager
from sqlalchemy import Engine, func, select

from hen_record import limits
from hen_record.accounts import decode_user_id, is_existing_user
from hen_record.errors import log_exception
from hen_record.extensions import db

RECONNECT_DELAY_SECONDS = 5


class PostgresManager(PubSubManager):  # type: ignore[misc]
    """Relays events between server processes through PostgreSQL's LISTEN and NOTIFY."""

    name = "postgresql"

    def __init__(self, engine: Engine) -> None:
        super().__init__(channel="socketio")
        self.engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    def _publish(self, data: object) -> None:
        with self.engine.connect() as connection:
            connection.execute(select(func.pg_notify(self.channel, json.dumps(data))))

    def _listen(self) -> Iterator[str]:
        url = self.engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
        while True:
            try:
                with psycopg.connect(url, autocommit=True) as connection:
                    connection.execute(f"LISTEN {self.channel}")
                    for notification in connection.notifies():
                        yield notification.payload
            except psycopg.OperationalError:
                self.server.logger.warning("The LISTEN connection failed and will be reopened")
                self.server.sleep(RECONNECT_DELAY_SECONDS)


def handle_connect(auth: object = None) -> bool:
    """Join the socket to its user's room. Returning False refuses the connection."""
    user_id = decode_user_id(auth.get("token")) if isinstance(auth, dict) else None
    if user_id is None or not is_existing_user(user_id):
        return False
    join_room(str(user_id))
    return True


def handle_socket_error(error: BaseException) -> bool:
    """Refuse the connection whose `handle_connect` raised `error`."""
    log_exception(error)
    return False


def init_live_updates(app: Flask) -> None:
    with app.app_context():
        manager = PostgresManager(db.engine)
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode="threading",
        client_manager=manager,
        # Long polling would need sticky sessions.
        transports=["websocket"],
        # No Origin check and no CORS headers. The credential is the token in the handshake,
        # which a browser never attaches by itself, so another site gains nothing by connecting.
        cors_allowed_origins=[],
        max_http_buffer_size=4 * limits.KILOBYTE,
    )
    socketio.on_event("connect", handle_connect)
    socketio.on_error_default(handle_socket_error)


def emit_records_changed(user_id: UUID, sender_socket_id: str | None) -> None:
    """Notify the user's sockets, except `sender_socket_id`."""
    socketio: SocketIO = current_app.extensions["socketio"]
    socketio.emit("recordsChanged", to=str(user_id), skip_sid=sender_socket_id)
