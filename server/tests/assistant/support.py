import json

from tests.support.model_server import create_completion

DOSE_QUESTION = "versed dose for a sz, no IV"
NO_MATCH_TEXT = "No matching protocol found; consult medical control."


async def ask_question(caller, question=DOSE_QUESTION, **fields):
    return await caller.request_json("POST", "/assistant", {"question": question, **fields})


def create_reply(answer, sections=(1,), finish_reason="stop"):
    return create_completion(json.dumps({"answer": answer, "sections": sections}), finish_reason)
