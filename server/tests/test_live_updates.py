"""Sockets connect to gunicorn while pushes go through `app`, so events cross processes."""

import json
from contextlib import ExitStack

import pytest
import requests
import websocket

from hen_record import limits
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until
from tests.support.records import build_image, build_record

CONNECT, EVENT, CONNECT_ERROR = "40", "42", "44"
RECORDS_CHANGED = f'{EVENT}["recordsChanged"]'
SENTINEL = f'{EVENT}["sentinel"]'


@pytest.fixture
def open_transport(live_server):
    url = f"{live_server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    with ExitStack() as stack:

        def open_websocket(**options):
            socket = websocket.create_connection(url, timeout=TIMEOUT_SECONDS, **options)
            stack.callback(socket.close)
            socket.recv()
            return socket

        yield open_websocket


def send_handshake(socket, auth):
    """Return the packet type and the body of the server's reply."""
    socket.send(CONNECT + json.dumps(auth))
    reply = socket.recv()
    return reply[:2], json.loads(reply[2:])


@pytest.fixture
def connect(open_transport, database):
    def is_server_listening():
        return database.execute(
            "SELECT 1 FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'"
        ).fetchone()

    def connect_phone(phone):
        socket = open_transport()
        _, body = send_handshake(socket, {"token": phone.token})
        socket.id = body["sid"]
        wait_until(is_server_listening)
        return socket

    return connect_phone


@pytest.fixture
def read_events(app):
    """Events arrive in order, so a sentinel event marks the end without a timeout."""

    def read_events_of(socket):
        app.extensions["socketio"].emit("sentinel", to=socket.id)
        return [packet for packet in iter(socket.recv, SENTINEL) if packet.startswith(EVENT)]

    return read_events_of


def test_push_notifies_the_other_phones_only(phone, other_user_phone, connect, read_events):
    pusher, second_phone, other_user = connect(phone), connect(phone), connect(other_user_phone)

    phone.push(build_record(), headers={"X-Socket-Id": pusher.id})

    assert read_events(second_phone) == [RECORDS_CHANGED]
    assert read_events(pusher) == []
    assert read_events(other_user) == []


def test_push_that_changes_nothing_notifies_nobody(phone, connect, read_events):
    record = build_record()
    phone.push(record)
    socket = connect(phone)
    read_events(socket)

    phone.push(record)

    assert read_events(socket) == []


def test_upload_notifies_the_other_phones_only(phone, connect, read_events):
    photo = build_record("photo")
    uploader, second_phone = connect(phone), connect(phone)
    phone.push(photo, headers={"X-Socket-Id": uploader.id})
    read_events(second_phone)

    phone.upload(photo, build_image(), headers={"X-Socket-Id": uploader.id})

    assert read_events(second_phone) == [RECORDS_CHANGED]
    assert read_events(uploader) == []


@pytest.mark.parametrize(
    "auth", [{}, {"token": 7}, {"token": "a.b.c"}, {"token": "\ud800"}], ids=ascii
)
def test_bad_token_is_refused(open_transport, auth):
    assert send_handshake(open_transport(), auth)[0] == CONNECT_ERROR


def test_token_of_a_deleted_user_is_refused(phone, open_transport):
    phone.delete_account()

    assert send_handshake(open_transport(), {"token": phone.token})[0] == CONNECT_ERROR


@pytest.mark.parametrize(
    "options",
    [{"suppress_origin": True}, {}, {"origin": "http://localhost:5173"}],
    ids=["none", "the server's", "a proxied preview's"],
)
def test_origin_is_accepted(phone, open_transport, options):
    assert send_handshake(open_transport(**options), {"token": phone.token})[0] == CONNECT


def test_http_is_served_when_sockets_are_at_their_limit(live_server, open_transport):
    def open_sockets(socket_count):
        for _ in range(socket_count):
            open_transport()

    with pytest.raises(websocket.WebSocketBadStatusException, match="503"):
        open_sockets(limits.SOCKETS_PER_PROCESS + 1)

    assert requests.get(f"{live_server.url}/health", timeout=TIMEOUT_SECONDS).status_code == 200
