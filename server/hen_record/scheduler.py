"""Periodic jobs. They run in a process of their own, not once per web worker."""

import click
from apscheduler.schedulers.blocking import BlockingScheduler
from flask import Flask
from flask.cli import ScriptInfo, pass_script_info

from hen_record import clock
from hen_record.sign_in import delete_expired_rows

CLEANUP_INTERVAL_MINUTES = 10


def create_scheduler(app: Flask) -> BlockingScheduler:
    def run_cleanup() -> None:
        with app.app_context():
            delete_expired_rows()

    scheduler = BlockingScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        run_cleanup,
        "interval",
        minutes=CLEANUP_INTERVAL_MINUTES,
        next_run_time=clock.get_current_time(),
    )
    return scheduler


@click.command("scheduler")
@pass_script_info
def run_scheduler(script_info: ScriptInfo) -> None:
    """Delete expired sign-in codes and rate-limit events periodically, until stopped."""
    create_scheduler(script_info.load_app()).start()
