import schemathesis

schemathesis.serializer.alias("application/pdf", "application/octet-stream")
