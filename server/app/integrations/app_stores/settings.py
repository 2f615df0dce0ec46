from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict


class AppStoreSettings(BaseSettings):
    """A store is enabled by its key file. Variable names are the field names in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    app_bundle_id: str = "app.jumpbag"

    app_store_key_file: FilePath | None = None
    app_store_key_id: str = ""
    app_store_issuer_id: str = ""
    app_store_url: str = "https://api.storekit.itunes.apple.com"
    app_store_sandbox_url: str = "https://api.storekit-sandbox.itunes.apple.com"

    play_store_key_file: FilePath | None = None
    play_store_url: str = "https://androidpublisher.googleapis.com"
