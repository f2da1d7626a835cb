import logging
import re

# Django logs the path of a failed request, and the path of a guest's page opens their pass.
SHARE_ID_PATTERN = re.compile(r"(?<=/portal/guest/)[\w-]+")
# PostgreSQL quotes a refused row's values, such as its token and phone number.
ERROR_DETAIL_PATTERN = re.compile(r"(?<=^DETAIL:  ).*", re.MULTILINE)


class MaskingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return ERROR_DETAIL_PATTERN.sub("-", SHARE_ID_PATTERN.sub("-", super().format(record)))
