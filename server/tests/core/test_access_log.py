import logging

from uvicorn.logging import AccessFormatter

from app.core.access_log import remove_query_string


def test_access_log_line_omits_the_query_string():
    arguments = ("127.0.0.1:5000", "GET", "/places?query=41+Birch+Rd", "1.1", 200)
    record = logging.makeLogRecord({"msg": '%s - "%s %s HTTP/%s" %d', "args": arguments})
    remove_query_string(record)
    assert (
        AccessFormatter("%(request_line)s", use_colors=False).format(record)
        == "GET /places HTTP/1.1"
    )
