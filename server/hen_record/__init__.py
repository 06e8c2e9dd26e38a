"""The cloud backup server of Backyard Hen Record."""

from pathlib import Path

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from hen_record.api import create_api
from hen_record.concurrency import ConcurrencyLimiter
from hen_record.extensions import db, jwt, mail, migrate
from hen_record.live_updates import init_live_updates
from hen_record.scheduler import run_scheduler
from hen_record.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings | None = None) -> Flask:
    """Create the application from `settings`, or from environment variables if it is None."""
    settings = settings or Settings()
    app = create_api()
    app.config.from_mapping(settings.build_flask_config())

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    mail.init_app(app)
    init_live_updates(app)
    app.cli.add_command(run_scheduler)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        ConcurrencyLimiter(app.wsgi_app), x_for=settings.TRUSTED_PROXY_COUNT, x_proto=0
    )
    return app
