import pytest

from app.integrations.language_model import create_language_model
from tests.assistant.protocol_texts import SEIZURES
from tests.support.model_server import run_model_server


@pytest.fixture
async def seizures(admin):
    return await admin.publish_protocol("Seizures", SEIZURES)


@pytest.fixture
async def model_server(integrations):
    """Configures the API with a model that this local server stands in for."""
    async with run_model_server() as server:
        model = create_language_model(server.base_url, None, "test-model")
        integrations.language_model = model
        yield server
        await model.close()
