import re

from dev.inbox import Inbox


async def find_in_latest_message(inbox: Inbox, recipient: str, pattern: str) -> str:
    """Returns the first group of `pattern`."""
    messages = await inbox.list_messages(recipient)
    match = re.search(pattern, messages[0].text)
    assert match is not None, f"the latest message to {recipient} does not match {pattern}"
    return match[1]
