import logging


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filter for uvicorn's access log. The query of GET /places can hold a scene address."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) else value for value in record.args
        )
    return True
