from typing import Any

from rest_framework import serializers

from sootline.core.errors import InvalidFieldError
from sootline.core.roles import Role
from sootline.core.serializers import LongTextField
from sootline.jobs.limits import MAX_COMMENT_IMAGES
from sootline.jobs.serializers.fields import IdListField
from sootline.jobs.serializers.files import JobImageSerializer


class CommentInputSerializer(serializers.Serializer[Any]):
    """Its validated data are arguments of `create_comment`."""

    id = serializers.UUIDField(source="comment_id")
    text = LongTextField(required=False, allow_blank=True)
    image_ids = IdListField(
        required=False, max_length=MAX_COMMENT_IMAGES, help_text="Uploaded with kind `comment`."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs.get("text") and not attrs.get("image_ids"):
            raise InvalidFieldError(
                field="text", code="blank", detail="text is required if image_ids is empty."
            )
        return attrs


class CommentSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    text = serializers.CharField(allow_blank=True)
    author_id = serializers.UUIDField()
    author_name = serializers.CharField()
    author_role = serializers.ChoiceField(Role.choices)
    images = JobImageSerializer(many=True)
    created_at = serializers.DateTimeField()
