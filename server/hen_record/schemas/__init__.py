"""The wire format: pydantic models that validate requests and generate openapi.json."""
