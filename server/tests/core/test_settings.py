import secrets

import pytest

from app.core.commands import load_settings


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/jumpbag")
    monkeypatch.setenv("SECRET_KEY", secrets.token_hex(32))
    monkeypatch.delenv("MODEL_NAME", raising=False)
    monkeypatch.delenv("MODEL_BASE_URL", raising=False)


def test_model_is_optional():
    assert load_settings().model_base_url is None


@pytest.mark.parametrize("secret", ["", "short", "x" * 64, "please-change-me-before-you-deploy-it"])
def test_placeholder_secret_is_refused(monkeypatch, secret):
    monkeypatch.setenv("SECRET_KEY", secret)
    with pytest.raises(SystemExit, match="secret_key"):
        load_settings()


def test_model_address_without_a_name_is_refused(monkeypatch):
    monkeypatch.setenv("MODEL_BASE_URL", "http://localhost/v1")
    with pytest.raises(SystemExit, match="MODEL_NAME"):
        load_settings()
