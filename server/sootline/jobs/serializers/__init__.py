"""Request serializers validate input. Response serializers only declare the OpenAPI schema.

Selectors build each response as plain data, which is several times faster than a nested
serializer; tests/test_response_schema.py keeps the two in agreement.
"""
