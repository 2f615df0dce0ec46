"""The release entry points, as separate processes."""

import re

from tests.support.live import CHANGED, connect_live, receive_message
from tests.support.waiting import wait_until


async def test_verification_reaches_a_client_of_another_process(start_api, connect_caller):
    first_api, second_api = start_api(), start_api()
    admin = await connect_caller(first_api, "admin@jumpbag.example")
    provider = await connect_caller(second_api, "provider@jumpbag.example")
    await admin.create_agency()
    await provider.join_agency(admin)

    async with connect_live(second_api.url, provider.token) as socket:
        await receive_message(socket)
        await admin.publish_protocol()
        assert await receive_message(socket) == CHANGED
    assert len(await provider.pull_records("protocol")) == 1


async def test_reset_code_arrives_over_smtp(start_api, start_worker, connect_caller, smtp_inbox):
    start_worker()
    user = await connect_caller(start_api(), "user@jumpbag.example")
    await user.request_json("POST", "/auth/password-reset", {"email": user.email})

    [message] = await wait_until(lambda: smtp_inbox.messages)
    code = re.search(r"\d{6}", message.get_body().get_content())[0]
    body = {"email": user.email, "code": code, "newPassword": "a new long password"}
    assert message["To"] == user.email
    assert (await user.post("/auth/password-reset/confirm", json=body)).status_code == 200


async def test_deletion_removes_the_files_in_s3(start_api, start_worker, connect_caller, s3_bucket):
    start_worker()
    user = await connect_caller(start_api(), "user@jumpbag.example")
    s3_bucket.put_object(Key=f"users/{user.user_id}/card", Body=b"content")
    await user.request_json("DELETE", "/account")
    assert await wait_until(lambda: not list(s3_bucket.objects.all()))
