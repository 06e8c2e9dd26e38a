"""Flask extensions, bound to an application by `create_app`."""

from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy

from hen_record.models import Base

db = SQLAlchemy(metadata=Base.metadata)
jwt = JWTManager()
mail = Mail()
migrate = Migrate()
