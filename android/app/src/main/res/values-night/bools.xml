<resources>
    <bool name="is_light">false</bool>
</resources>
