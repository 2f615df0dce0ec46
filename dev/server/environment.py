import secrets
from pathlib import Path

import psycopg
from pydantic import SecretStr
from sqlalchemy import make_url

from app.core.commands import exit_with_error, run_in_context
from app.core.context import AppContext
from app.core.migrations import upgrade_database
from app.core.settings import Settings
from app.integrations.container import Integrations, create_configured_model
from dev.server.app_store import StandInAppStore
from dev.server.database import create_database_if_missing, get_database_url
from dev.server.narrative_model import StandInNarrativeModel
from dev.server.seeding import seed_database
from dev.server.stand_ins import ConsoleMailer, DirectoryFileStorage, ThreadTaskQueue

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"


def load_secret_key() -> SecretStr:
    """Generated once per checkout, so sessions survive a restart and no key is committed."""
    path = DATA_DIRECTORY / "secret_key"
    if not path.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


def create_dev_settings() -> Settings:
    return Settings(database_url=get_database_url(), secret_key=load_secret_key())


def create_dev_integrations(settings: Settings) -> Integrations:
    language_model = create_configured_model(settings)
    return Integrations(
        mailer=ConsoleMailer(),
        file_storage=DirectoryFileStorage(DATA_DIRECTORY / "files"),
        task_queue=ThreadTaskQueue(create_dev_context),
        language_model=language_model,
        narrative_model=language_model or StandInNarrativeModel(),
        app_stores={"appStore": StandInAppStore()},
    )


def create_dev_context() -> AppContext:
    settings = create_dev_settings()
    return AppContext(settings, create_dev_integrations(settings))


def prepare_database() -> None:
    """Create, migrate and seed the database. Each step is skipped when it is done already."""
    database_url = create_dev_settings().database_url
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        exit_with_error(
            f"cannot open {make_url(database_url)}; start PostgreSQL or set DATABASE_URL ({reason})"
        )
    upgrade_database(database_url)
    run_in_context(create_dev_context(), seed_database)
