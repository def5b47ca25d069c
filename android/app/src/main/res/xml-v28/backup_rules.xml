<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: the data moves to a new phone, and never to the cloud. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
