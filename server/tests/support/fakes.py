from typing import NamedTuple


class Mail(NamedTuple):
    recipient: str
    subject: str
    body: str


class RecordingMailer:
    def __init__(self):
        self.sent_mails = []

    async def send_mail(self, recipient, subject, body):
        self.sent_mails.append(Mail(recipient, subject, body))


class RecordingTaskQueue:
    def __init__(self):
        self.task_ids = []

    async def dispatch_task(self, task_id):
        self.task_ids.append(task_id)
