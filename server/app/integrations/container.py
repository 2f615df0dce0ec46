from dataclasses import dataclass, field

from app.core.settings import Settings
from app.integrations.app_stores.base import AppStore, StoreName
from app.integrations.app_stores.factory import create_app_stores
from app.integrations.app_stores.settings import AppStoreSettings
from app.integrations.file_storage import FileStorage, S3FileStorage
from app.integrations.language_model import LanguageModel, create_language_model
from app.integrations.mail import Mailer, SmtpMailer
from app.integrations.task_queue import CeleryTaskQueue, TaskQueue


@dataclass
class Integrations:
    """The external services. Entry points choose the implementations."""

    mailer: Mailer
    file_storage: FileStorage
    task_queue: TaskQueue
    language_model: LanguageModel | None
    narrative_model: LanguageModel | None
    app_stores: dict[StoreName, AppStore] = field(default_factory=dict)


def create_configured_model(settings: Settings) -> LanguageModel | None:
    if settings.model_base_url is None or settings.model_name is None:
        return None
    api_key = settings.model_api_key.get_secret_value()
    return create_language_model(settings.model_base_url, api_key, settings.model_name)


def create_integrations(settings: Settings) -> Integrations:
    language_model = create_configured_model(settings)
    return Integrations(
        mailer=SmtpMailer(settings),
        file_storage=S3FileStorage(settings),
        task_queue=CeleryTaskQueue(settings),
        language_model=language_model,
        narrative_model=language_model,
        app_stores=create_app_stores(AppStoreSettings()),
    )
