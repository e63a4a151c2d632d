from django.apps import AppConfig


class AuditConfig(AppConfig):
    name = "sootline.audit"

    def ready(self) -> None:
        from sootline.audit.tracking import register_models

        register_models()
