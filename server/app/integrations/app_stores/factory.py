from app.integrations.app_stores.apple import AppleAppStore
from app.integrations.app_stores.base import AppStore, StoreName
from app.integrations.app_stores.google import GooglePlayStore, ServiceAccountKey
from app.integrations.app_stores.settings import AppStoreSettings


def create_app_stores(settings: AppStoreSettings) -> dict[StoreName, AppStore]:
    stores: dict[StoreName, AppStore] = {}
    if settings.app_store_key_file:
        stores["appStore"] = AppleAppStore(settings, settings.app_store_key_file.read_text())
    if settings.play_store_key_file:
        key = ServiceAccountKey.model_validate_json(settings.play_store_key_file.read_text())
        stores["playStore"] = GooglePlayStore(settings, key)
    return stores
