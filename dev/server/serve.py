"""Run the migrated backup server on loopback, with an SMTP sink that prints sign-in codes."""

import argparse
import signal
import sys
from functools import partial
from pathlib import Path

import psycopg

import local_server
from mail_sink import extract_code, run_mail_sink


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="start.py", description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--smtp-port", type=int, default=1025)
    parser.add_argument("--database", metavar="NAME", help="created if it is missing")
    parser.add_argument(
        "--mailbox",
        metavar="DIRECTORY",
        type=Path,
        help="also write each recipient's latest message to DIRECTORY/<recipient>.txt",
    )
    return parser.parse_args()


def report_message(mailbox_directory: Path | None, recipient: str, text: str) -> None:
    print(f"Sign-in code for {recipient}: {extract_code(text)}")
    if mailbox_directory:
        mailbox_directory.mkdir(parents=True, exist_ok=True)
        # An address may contain a slash.
        path = mailbox_directory / f"{recipient.replace('/', '%2F')}.txt"
        temporary_path = path.with_suffix(".tmp")
        temporary_path.write_text(text)
        temporary_path.replace(path)


def main() -> int:
    arguments = parse_arguments()
    database_url = local_server.get_database_url(arguments.database)
    try:
        local_server.create_database_if_missing(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        print(f"Backup server not started: PostgreSQL is not available ({reason}).")
        return 0

    settings = local_server.build_settings(database_url, arguments.smtp_port)
    local_server.migrate_database(settings)
    with (
        run_mail_sink(arguments.smtp_port, partial(report_message, arguments.mailbox)),
        local_server.run_gunicorn(settings, arguments.port, worker_count=1) as gunicorn,
    ):
        print(f"Backup server: http://{local_server.HOST}:{arguments.port}")
        return gunicorn.wait()


def exit_on_signal(*_: object) -> None:
    """Unwind `main`, which stops the children. Further signals must not interrupt that."""
    set_stop_handler(signal.SIG_IGN)
    sys.exit(0)


def set_stop_handler(handler: object) -> None:
    for signal_number in (signal.SIGHUP, signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, handler)


if __name__ == "__main__":
    set_stop_handler(exit_on_signal)
    sys.exit(main())
